import { foldersOf } from '../../src/services/folders.js';

/** A drawn challan. Its grain makes it about as heavy as a shrunk photo. */
function drawChallan() {
  const canvas = new OffscreenCanvas(1200, 1600);
  const pen = canvas.getContext('2d');
  const paper = pen.createImageData(1200, 1600);
  for (let at = 0; at < paper.data.length; at += 4) {
    const shade = 222 + Math.random() * 24;
    paper.data.set([shade + 6, shade + 2, shade - 16, 255], at);
  }
  pen.putImageData(paper, 0, 0);
  pen.fillStyle = '#1a237e';
  pen.font = 'bold 72px serif';
  pen.fillText('DELIVERY CHALLAN', 220, 180);
  pen.font = '48px serif';
  pen.fillText('Sample picture', 440, 270);
  for (let y = 420; y < 1400; y += 120) pen.fillRect(100, y, 1000, 3);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
}

/** Gives the latest deliveries a photo each. */
export async function addSamplePhotos({ device, store }, count) {
  const { files, newId } = device;
  const folder = foldersOf(files).photos;
  const picture = await drawChallan();
  await files.makeFolder(folder);
  await store.getState().database.write(async (tx) => {
    const latest = await tx.all('SELECT id FROM challans ORDER BY date DESC LIMIT :count', {
      count,
    });
    for (const { id } of latest) {
      const name = `${newId()}.jpg`;
      await files.write(`${folder}/${name}`, picture);
      await tx.insert('photos', { challanId: id, name });
    }
  });
}
