export { noStoreBilling as fakeBilling } from '@/services/billing';
