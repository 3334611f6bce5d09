// Shown in the sign-in pop-up until the window that opened it takes the result and closes it.
export { LoadingView as default } from '@/components/layout/StatusView';
