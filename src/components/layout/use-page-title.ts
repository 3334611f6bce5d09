import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { pageTitle$ } from '@/state/page-title';

export function usePageTitle(title: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) pageTitle$.screenTitle.set(title);
  }, [isFocused, title]);
}
