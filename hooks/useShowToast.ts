import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toastSlice';

export function useShowToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return (message) => {
    dispatch(toastShown(message));
  };
}
