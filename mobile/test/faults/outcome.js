const photoName = ({ kind, width }, repair) => [kind, width, repair?.work_performed].join(' ').trim();

/** What the server and the phone must hold once the plan's work has been sent. */
export function expectedOutcome({ leaks, jobs }) {
  const given = leaks.map((leak) => leak.description);

  function leakOf(description) {
    const own = jobs.filter((job) => job.leak === description);
    const events = own.map((job) => job.event);
    const bodiesOf = (event) => own.filter((job) => job.event === event).map(({ write }) => write.body);
    return {
      description,
      timeline: given.includes(description) ? ['reported', ...events] : events,
      alerts: events,
      notes: bodiesOf('note').map((body) => body.body ?? body.description),
      repairs: bodiesOf('repair_documented').map((body) => body.work_performed),
      photos: own.flatMap(({ write }) => write.photos.map((photo) => photoName(photo, write.body))).sort(),
    };
  }

  return {
    leaks: [...new Set(jobs.map((job) => job.leak))].sort().map(leakOf),
    phone: { queue: [], drafts: [], refusals: [], files: [], signOuts: 0, stalled: false },
  };
}

/** Where the observer's alerts stand. A poll marks earlier leaks as delivered, so that change is made first. */
export async function startingPosition({ observer }) {
  const positionNow = async () => (await observer.get('/notifications', { limit: 1 })).position;
  await observer.get('/notifications', { after: await positionNow() });
  return positionNow();
}

/** What the phone holds, and every leak that has changed since `position`. */
export async function actualOutcome({ observer }, position, phone, { signOuts, stalled }) {
  const news = await observer.get('/notifications', { after: position, changes: true, limit: 200 });

  async function leakOf({ id }) {
    const { description, timeline, notes, repairs, photos } = await observer.get(`/leaks/${id}`);
    const repairOf = (photo) => repairs.find((repair) => repair.id === photo.repair_id);
    return {
      description,
      timeline: timeline.map((event) => event.type),
      alerts: news.items.filter((alert) => alert.leak_id === id).map((alert) => alert.type),
      // An update to a leak becomes a note that ends with its description.
      notes: notes.map((note) => note.body.split('\n').at(-1)),
      repairs: repairs.map((repair) => repair.work_performed),
      photos: photos.map((photo) => photoName(photo, repairOf(photo))).sort(),
    };
  }

  const leaks = await Promise.all(news.changed.map(leakOf));
  const [queue, drafts, refusals] = ['queue', 'drafts', 'refusals'].map(phone.records);
  return {
    leaks: leaks.sort((a, b) => a.description.localeCompare(b.description)),
    phone: { queue, drafts, refusals, files: phone.keptFiles(), signOuts, stalled },
  };
}
