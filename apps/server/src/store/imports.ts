import type { ImportHistory, NameAlias, RememberedLayout } from '@centrespot/domain/imports/types';

/** What imports remember. Lists are in no particular order. */
export interface ImportRepository {
  /** Makes every other import wait until the transaction ends. It precedes all other locks. */
  lock(): Promise<void>;
  listLayouts(): Promise<RememberedLayout[]>;
  saveLayout(layout: RememberedLayout): Promise<void>;
  listAliases(): Promise<NameAlias[]>;
  saveAliases(aliases: readonly NameAlias[]): Promise<void>;
  listHistories(recordIds: readonly string[]): Promise<ImportHistory[]>;
  saveHistories(histories: readonly ImportHistory[]): Promise<void>;
  /** The history of a user holds earlier names and contact details. */
  deleteHistory(recordId: string): Promise<void>;
}

export interface ImportRepositories {
  imports: ImportRepository;
}
