import { useLayoutEffect } from 'react';
import { LeakView } from '../components/leak/LeakView';
import { leakPage } from '../components/leak/WithLeak';

export const LeakDetail = leakPage(function LeakDetail({ leak, query, navigation }) {
  useLayoutEffect(() => navigation.setOptions({ title: `Leak ${leak.number}` }), [navigation, leak.number]);
  return <LeakView query={query} />;
});
