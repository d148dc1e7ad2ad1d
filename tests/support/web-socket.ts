// Node 20 has no WebSocket, and React Native's needs its native module.
globalThis.WebSocket = jest.requireActual<typeof WebSocket>('ws');
