import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A new object for each toast, so that repeating a message restarts its timeout. */
type ToastState = { message: string } | null;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastState,
  reducers: {
    showToast: (_state, action: PayloadAction<string>) => ({ message: action.payload }),
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
