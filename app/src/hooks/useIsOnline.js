import { useSelector } from 'react-redux';
import { selectIsOnline } from '../redux/slices/connectionSlice';

export const useIsOnline = () => useSelector(selectIsOnline);
