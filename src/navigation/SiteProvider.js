import { useEffect } from 'react';
import { useServices, useSetting } from '../contexts/services.js';
import { SiteContext } from '../contexts/site.js';
import { siteList } from '../queries/sites.js';
import { useRead } from '../queries/useRead.js';

const currentOf = (sites, id) => sites.find((site) => site.id === id) ?? sites[0] ?? null;

export function SiteProvider({ children }) {
  const { settings } = useServices();
  const sites = useRead(siteList);
  const activeSiteId = useSetting('activeSiteId');

  // The first site stands in for a deleted one. Unless that is stored, a new site can take its place.
  useEffect(() => {
    const stored = settings.get().activeSiteId;
    const site = sites && currentOf(sites, stored);
    if (site && site.id !== stored) settings.set({ activeSiteId: site.id }).catch(() => {});
  }, [sites, settings]);

  // The splash is still up: which screen comes first depends on whether there is a site.
  if (!sites) return null;
  const switchTo = (id) => settings.set({ activeSiteId: id });
  const site = currentOf(sites, activeSiteId);
  return <SiteContext value={{ site, sites, switchTo }}>{children}</SiteContext>;
}
