export { Fragment as ToastRoot } from 'react';
export { toast, Toaster } from 'sonner';
