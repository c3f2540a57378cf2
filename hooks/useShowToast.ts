import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/store/toastSlice';

export function useShowToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return (message) => {
    dispatch(showToast(message));
  };
}
