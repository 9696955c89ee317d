import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { boxOf } from '#domain/enquiries/lifecycle.js';
import { EnquiryList } from '../../components/enquiries/EnquiryList';
import { ThreadPage } from '../../components/enquiries/ThreadPage';
import { Panes } from '../../components/kit';
import { useUser } from '../../hooks/useUser';
import { useEnquiryQuery } from '../../redux/api/enquiriesApi';
import { draftSuggested } from '../../redux/slices/outboxSlice';

/** Params: the enquiry's `id`, and optionally a `draft` to put in the message box. */
export function ThreadScreen({ navigation, route }) {
  const { id, draft } = route.params;
  const dispatch = useDispatch();
  const query = useEnquiryQuery(id);
  const enquiry = query.currentData;
  const userId = useUser().id;

  useEffect(() => {
    if (!draft) return;
    dispatch(draftSuggested({ enquiryId: id, text: draft }));
    navigation.setParams({ draft: undefined });
  }, [dispatch, draft, id, navigation]);

  return (
    <Panes side={<EnquiryList openId={id} openBox={enquiry && boxOf(enquiry, userId)} />}>
      <ThreadPage id={id} query={query} />
    </Panes>
  );
}
