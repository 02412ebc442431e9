import { t } from 'i18next';
import { useEffect } from 'react';
import { showToast } from './toast';

// Lets the first screen's own files load before the rest of the website is fetched.
const REGISTER_AFTER_MS = 2000;

async function registerServiceWorker() {
  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox('/sw.js');
  const update = () => {
    workbox.addEventListener('controlling', () => location.reload());
    workbox.messageSkipWaiting();
  };
  workbox.addEventListener('waiting', () =>
    showToast(t('shell.updateReady'), { label: t('shell.update'), onPress: update }),
  );
  await workbox.register();
}

/** Keeps the website on the device, and asks the browser not to evict the student's data. */
export function useOfflineWebsite(keepsData: boolean): void {
  useEffect(() => {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    // Where the browser refuses, the website still works online.
    const register = () => void registerServiceWorker().catch(() => {});
    const timer = setTimeout(register, REGISTER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (keepsData) navigator.storage.persist().catch(() => {});
  }, [keepsData]);
}
