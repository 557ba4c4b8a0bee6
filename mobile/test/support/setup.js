import { format } from 'node:util';
import { discardPhones } from '../hardware/phone';

// The screens change when a real server answers, which is never inside act().
global.IS_REACT_ACT_ENVIRONMENT = false;

const complaints = [];
for (const level of ['error', 'warn']) console[level] = (...parts) => complaints.push(format(...parts));

// A killed app's timers would die with its process. Here they would outlive the test.
const timers = [];
const startTimer = global.setTimeout;
global.setTimeout = (...timing) => {
  timers.push(startTimer(...timing));
  return timers.at(-1);
};

afterEach(async () => {
  await discardPhones();
  timers.splice(0).forEach(clearTimeout);
  expect(complaints.splice(0)).toEqual([]);
});
