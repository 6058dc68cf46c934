import { draftsQuery, orderQuery } from '../../api/orders';
import useEditedList from './useEditedList';

const isDraft = order => order.status === 'draft';

const useDrafts = () => useEditedList(draftsQuery(), orderQuery, isDraft);

export default useDrafts;
