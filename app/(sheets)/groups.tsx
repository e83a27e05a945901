export { GroupsSheet as default } from '@/components/categories/groups/GroupsSheet';
