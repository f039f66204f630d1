import { describeError } from '../hooks/useApi';
import { showToast } from './Toast';

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
