export const starting = (words) => new RegExp(`^${words}`);

export async function firstWorker(app) {
  const label = await app
    .control(/^Present, /)
    .first()
    .getAttribute('aria-label');
  return label.replace('Present, ', '');
}
