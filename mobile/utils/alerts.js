/** What one banner says for one alert or for many. The newest that calls for a response leads. */
export function summarizeAlerts(alerts) {
  const lead = alerts.findLast((alert) => alert.stays) ?? alerts.at(-1);
  const isOneLeak = alerts.every((alert) => alert.leak_id === lead.leak_id);
  return {
    lead,
    isOneLeak,
    title: isOneLeak ? lead.message : `${alerts.length} new alerts`,
    body: isOneLeak ? undefined : lead.message,
  };
}

/** The screen and parameters that an alert opens. */
export const screenOfAlert = ({ type, leak_id }) => [
  type === 'completed' ? 'RepairReport' : 'LeakDetail',
  { id: leak_id },
];
