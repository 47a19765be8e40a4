import { useEffect } from 'react';

import { useServices } from './useAppContext';

/** Reads `message` to screen reader users when it appears or changes. */
export function useAnnouncement(message) {
  const { accessibility } = useServices();

  useEffect(() => {
    if (message) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
