import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { LogEvent, LogMessage } from '../../services/logs/log-event';

const MAX_EVENT_COUNT = 500;
const MAX_MESSAGE_LENGTH = 500;

interface LogsState {
  /** Newest first. */
  events: LogEvent[];
}

const initialState: LogsState = { events: [] };

export const logsSlice = createSlice({
  name: 'logs',
  initialState,
  reducers: {
    eventLogged: {
      prepare: (message: LogMessage) => ({
        payload: { ...message, at: Date.now() },
      }),
      reducer(state, { payload }: PayloadAction<Omit<LogEvent, 'id'>>) {
        const { events } = original(state) ?? state;
        const event = {
          ...payload,
          id: (events[0]?.id ?? 0) + 1,
          message: payload.message.slice(0, MAX_MESSAGE_LENGTH),
        };
        state.events = [event, ...events.slice(0, MAX_EVENT_COUNT - 1)];
      },
    },
    logsCleared: () => initialState,
  },
});

export const { eventLogged, logsCleared } = logsSlice.actions;
