export { BanksScreen as default } from '@/components/banks/BanksScreen';
