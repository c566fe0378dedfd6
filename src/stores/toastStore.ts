import { createStore, type StoreApi } from 'zustand'

export type Toast = { message: string; tone: 'success' | 'error' }

type ToastState = { toast: Toast | null }

export type ToastStore = StoreApi<ToastState>

export function createToastStore(): ToastStore {
  return createStore<ToastState>(() => ({ toast: null }))
}
