import { callSimulator } from './api.js';
import { refreshCapturedMessages } from './captured.js';
import { openChat, refreshChat } from './chat.js';
import { createElement, getElement, renderList, showToast } from './dom.js';

const POLL_INTERVAL_MS = 1000;

const channelLabels = {
  whatsapp_official: 'WhatsApp',
  whatsapp_direct: 'WhatsApp direct',
  instagram: 'Instagram',
  messenger: 'Messenger',
  webchat: 'Web chat',
};

const connectionSelect = getElement('connection');
let connections = [];
let customers = [];

function getConnection() {
  return connections.find(({ id }) => id === connectionSelect.value);
}

async function refreshConnections() {
  const selectedId = connectionSelect.value;
  connections = await callSimulator('GET', '/connections');
  renderList('connection', connections, ({ id, label, channel }) =>
    createElement(
      'option',
      { value: id, selected: id === selectedId },
      `${label} · ${channelLabels[channel]}`,
    ),
  );
  for (const id of ['new-customer', 'connection-error']) getElement(id).hidden = !getConnection();
}

async function loadCustomers() {
  const connection = getConnection();
  const path = `/connections/${connection?.id}/customers`;
  const loadedCustomers = connection ? await callSimulator('GET', path) : [];
  if (connection?.id !== getConnection()?.id) return;
  customers = loadedCustomers;
  await selectCustomer(customers[0]);
}

async function selectCustomer(customer) {
  const rows = customers.map((row) => ({ ...row, isSelected: row.id === customer.id }));
  renderList('customers', rows, renderCustomer, 'Nobody has written here yet.');
  await openChat(getConnection(), customer);
}

function renderCustomer(row) {
  return createElement(
    'button',
    {
      className: 'customer-row',
      ariaCurrent: String(row.isSelected),
      onclick: () => selectCustomer(row),
    },
    row.name,
    createElement('span', { className: 'hint' }, row.id),
  );
}

function createCustomerId(channel) {
  const digits = `1628${Math.floor(2_000_000 + Math.random() * 8_000_000)}`;
  return channel.startsWith('whatsapp') ? `+${digits}` : digits;
}

async function pollServer() {
  try {
    await Promise.all([refreshConnections(), refreshChat(), refreshCapturedMessages()]);
  } finally {
    setTimeout(pollServer, POLL_INTERVAL_MS);
  }
}

window.onunhandledrejection = (event) => showToast(event.reason.message);

connectionSelect.onchange = loadCustomers;

getElement('new-customer').onsubmit = async (event) => {
  event.preventDefault();
  const name = getElement('customer-name').value.trim();
  customers.unshift({ id: createCustomerId(getConnection().channel), name });
  event.target.reset();
  await selectCustomer(customers[0]);
  getElement('text').focus();
};

getElement('connection-error').onclick = async () => {
  const connection = getConnection();
  await callSimulator('POST', `/connections/${connection.id}/error`);
  showToast(`${connection.label} has reported an error.`);
};

void refreshConnections().then(loadCustomers).finally(pollServer);
