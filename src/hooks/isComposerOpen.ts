import type { NavigationState } from '@react-navigation/native';

export function isComposerOpen(navigation: { getState(): NavigationState | undefined }): boolean {
  return navigation.getState()?.routes.some((route) => route.name === 'Composer') ?? false;
}
