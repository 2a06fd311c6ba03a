// Runs the server's Python in server/ with this script's arguments.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const serverDirectory = path.resolve('server');
const pythonPath = path.join(serverDirectory, '.venv/bin/python');

if (!existsSync(pythonPath)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock',
  );
  process.exit(1);
}

const child = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
// The terminal sends SIGINT to the child too, so this process only waits for it to exit.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
