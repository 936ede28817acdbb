import { deleteUnconfirmedScan } from '../../database/repositories/scans';
import { listScanFilePaths } from '../../domain/scan/scan';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { discardPhotoFiles } from '../photo-files';
import { cancelRequest } from '../requests';

/** Removes an unconfirmed scan with its photos and crops. */
export async function removeScan(context: AppContext, scanId: string): Promise<void> {
  cancelRequest(context, scanId);
  const scan = await commit(context, (connection) => deleteUnconfirmedScan(connection, scanId));
  if (scan) await discardPhotoFiles(context, listScanFilePaths(scan));
}
