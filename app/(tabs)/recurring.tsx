import { RecurringScreen } from '@/components/recurring/RecurringScreen';

export default RecurringScreen;
