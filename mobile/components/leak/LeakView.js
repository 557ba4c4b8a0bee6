import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useReadWhileInView } from '../../hooks/useAlerts';
import { useDocuments } from '../../hooks/useDocuments';
import { useLeakActions } from '../../hooks/useLeakActions';
import { useUser } from '../../hooks/useSession';
import { shared } from '../../styles/shared';
import { actionLabel, nextStep, offeredActions } from '../../utils/leakActions';
import { crewFacts, progressFacts } from '../../utils/leakFacts';
import { formatTime } from '../../utils/time';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { Screen } from '../ui/Screen';
import { Waiting } from '../ui/Waiting';
import { AlertProof } from './AlertProof';
import { LeakHeading } from './LeakHeading';
import { Notes, Repairs, Timeline } from './LeakRecord';
import { isLive } from './LeakTags';
import { SiteDetails, WhereAndWhat } from './SiteDetails';

/** A leak's details and actions, as a page of its own or beside the list. `query` comes from useLeak and has data. */
export function LeakView({ query }) {
  const leak = query.data;
  const user = useUser();
  const navigation = useNavigation();
  const { start } = useLeakActions();
  const { shareJobSheet } = useDocuments();
  useReadWhileInView(leak);

  const hasDetails = Boolean(leak.timeline);
  const isContractor = user.role === 'contractor';
  const step = nextStep(user, leak);
  const button = (action, props) => (
    <Button
      key={action}
      label={actionLabel(action, [leak])}
      onPress={() => start(action, [leak])}
      {...props}
    />
  );

  return (
    <Screen footer={step && button(step, { kind: 'main' })}>
      <LeakHeading leak={leak}>
        <Facts facts={[...progressFacts(leak, formatTime), ...crewFacts(leak, formatTime)]} />
      </LeakHeading>
      <View style={shared.wrap}>
        {leak.repairs?.length > 0 && (
          <Button
            label="Repair report"
            onPress={() => navigation.navigate('RepairReport', { id: leak.id })}
            style={shared.grow}
          />
        )}
        {offeredActions(user, leak)
          .filter((action) => action !== step)
          .map((action) =>
            button(action, { style: shared.grow, tone: action === 'cancel' ? 'red' : 'blue' }),
          )}
        {isContractor && hasDetails && isLive(leak) && (
          <Button label="Share job sheet" onPress={() => shareJobSheet(leak)} style={shared.grow} />
        )}
      </View>
      {hasDetails && !isContractor && isLive(leak) && <AlertProof leak={leak} />}
      <WhereAndWhat leak={leak} />
      {hasDetails ? (
        <>
          <SiteDetails
            leak={leak}
            forContractor={isContractor}
            onOpenLeak={({ id }) => navigation.push('LeakDetail', { id })}
          />
          <Repairs leak={leak} />
          <Notes notes={leak.notes} />
          <Timeline entries={leak.timeline} />
        </>
      ) : (
        <Waiting queries={[{ ...query, data: undefined }]} />
      )}
    </Screen>
  );
}
