import { createContext, type ReactNode } from 'react';

/** The sync indicator. The root layout fills it; the sidebar and the main screens show it. */
export const StatusSlot = createContext<ReactNode>(null);
