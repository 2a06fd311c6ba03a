let isRecording = false;

const recorder = {
  uri: 'file:///recording.m4a',
  prepareToRecordAsync: async () => undefined,
  record: () => (isRecording = true),
  pause: () => (isRecording = false),
  stop: async () => (isRecording = false),
  getStatus: () => ({ isRecording, durationMillis: 3000, metering: -20 }),
};

/** Every recording is three seconds long. */
export const audioMock = {
  RecordingPresets: {},
  setAudioModeAsync: async () => undefined,
  useAudioRecorder: () => recorder,
};
