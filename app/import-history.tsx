export { ImportHistoryScreen as default } from '@/components/import/ImportHistoryScreen';
