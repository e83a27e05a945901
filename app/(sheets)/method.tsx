export { MethodSheet as default } from '@/components/categories/groups/MethodSheet';
