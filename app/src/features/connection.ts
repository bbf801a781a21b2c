import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    serverLost(state) {
      state.online = false;
    },
    serverFound(state) {
      state.online = true;
    },
  },
});

export const { serverLost, serverFound } = connectionSlice.actions;
