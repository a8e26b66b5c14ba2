import { useEffect, useEffectEvent } from 'react';
import type { LotKeys } from './lotKeys.types';

function commandOf({
  key,
  altKey,
  ctrlKey,
  metaKey,
  shiftKey,
  target,
}: KeyboardEvent): keyof LotKeys | undefined {
  if (shiftKey) return undefined;
  if (ctrlKey || metaKey) return !altKey && (key === 'Enter' || key === 's') ? 'save' : undefined;
  // Alt with left and right is the browser's own back and forward.
  if (altKey) return ({ ArrowUp: 'previous', ArrowDown: 'next' } as const)[key];
  if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return undefined;
  return ({ ArrowLeft: 'previous', ArrowRight: 'next' } as const)[key];
}

export function useLotKeys(keys: LotKeys, enabled: boolean): boolean {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const command = commandOf(event);
    if (!enabled || !command || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    event.stopPropagation();
    // Holding the keys down must not approve drafts unseen.
    if (command !== 'save' || !event.repeat) keys[command]();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    // On the way down, since a text field keeps its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
  return true;
}
