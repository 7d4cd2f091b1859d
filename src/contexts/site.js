import { useRead } from '../hooks/useRead.js';
import { guardedContext } from './guardedContext.js';
import { useLedger, useSetting } from './ledger.js';

const [SiteContext, useSites] = guardedContext('site');
export { SiteContext, useSites };

export function SiteProvider({ children }) {
  const { settings } = useLedger();
  const sites = useRead('sites.list');
  const activeSiteId = useSetting('activeSiteId');
  if (!sites) return null;
  const site = sites.find(({ id }) => id === activeSiteId) ?? sites[0] ?? null;
  const switchTo = (id) => settings.set({ activeSiteId: id });
  return <SiteContext value={{ site, sites, switchTo }}>{children}</SiteContext>;
}

export const useSite = () => useSites().site;
