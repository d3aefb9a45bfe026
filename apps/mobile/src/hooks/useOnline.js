import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** Whether the phone has a connection on which our server answers. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
