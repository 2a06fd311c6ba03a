import { getErrorMessage } from '../../api/errorMessages';
import { showToast } from '../../ui/toast';

export function showErrorToast(title: string, error: unknown): void {
  showToast({ tone: 'error', title, detail: getErrorMessage(error) });
}
