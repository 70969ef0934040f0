import { createContext, useContext } from 'react';

import type { NativeViews } from '../components/nativeViews/NativeViews';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = useContext(NativeViewsContext);
  if (!views) throw new Error('useNativeViews must be called inside NativeViewsContext');
  return views;
}
