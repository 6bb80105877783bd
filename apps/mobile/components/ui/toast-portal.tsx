export { Fragment as ToastPortal } from 'react';
