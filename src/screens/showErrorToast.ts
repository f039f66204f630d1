import { showToast } from '../components/Toast';
import { describeError } from '../hooks/useApi';

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
