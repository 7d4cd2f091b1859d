import { TextField } from '../../components/form/TextField.js';
import { Segments } from '../../components/Segments.js';
import { useRead } from '../../queries/useRead.js';
import { offeredWorks } from '../../queries/works.js';

export const worksRead = ({ siteId }, search = '') => [offeredWorks, { siteId, search }];

/** Names a work, new or old, with the latest ones a tap away. `path` leads to a line of a sheet. */
export function WorkField({ form, path = '', ...input }) {
  const [idPath, namePath] = [`${path}workId`, `${path}workName`];
  const name = form.field(namePath);
  const picked = form.field(idPath).value;
  const search = picked ? '' : (name.value ?? '');
  const works = useRead(...worksRead(form.values, search), { keep: true });
  const set = (workId, workName) => form.set({ [idPath]: workId, [namePath]: workName });
  const toggle = (id) =>
    id === picked ? set(null, '') : set(id, works.find((work) => work.id === id).name);
  return (
    <>
      <TextField
        label="Work"
        placeholder="Optional, such as First floor slab"
        {...input}
        {...name}
        onChange={(text) => set(undefined, text)}
      />
      {works?.length > 0 && (
        <Segments
          chips
          label="Recent works"
          options={works.map((work) => ({ value: work.id, label: work.name }))}
          value={picked}
          onChange={toggle}
        />
      )}
    </>
  );
}
