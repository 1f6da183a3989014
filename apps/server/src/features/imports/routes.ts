import { createFieldError, DomainError } from '@centrespot/domain/common/errors';
import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import { isImportKind } from '@centrespot/domain/imports/fields';
import {
  createSizeError,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
} from '@centrespot/domain/imports/limits';
import type { ImportReport } from '@centrespot/domain/imports/types';
import { Semaphore } from 'es-toolkit/promise';
import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import { getCaller } from '../../http/authentication';
import { sendErrorResponse } from '../../http/error-response';
import { getRequestLanguage } from '../../http/request-language';
import { createRouter, type Router } from '../../http/router';
import type { Services } from '../../services';
import { inviteUninvitedReferees, listUninvitedRefereeIds } from './invitations';
import { runImport, type ImportRequest } from './run-import';

/** Bounds the memory, threads and database connections that imports take from other requests. */
const MAX_CONCURRENT_IMPORTS = 2;
/** Base64 adds a third, and the remainder is for the import options. */
const MAX_ENCODED_BODY_BYTES = 1.5 * MAX_FILE_BYTES;

function createUploadOptions(bodyLimit: number): RouteShorthandOptions {
  return {
    bodyLimit,
    errorHandler(error, request, reply) {
      const isOverLimit = error.code === 'FST_ERR_CTP_BODY_TOO_LARGE';
      const reportedError = isOverLimit
        ? createSizeError('fileTooLarge', MAX_FILE_MEGABYTES)
        : error;
      sendErrorResponse(reportedError, request, reply);
    },
  };
}

function getUploadedBytes({ body, headers }: FastifyRequest): Uint8Array {
  if (headers['content-type']?.startsWith('multipart/'))
    throw createFieldError('file', 'fileNotBinary');
  return body instanceof Uint8Array ? body : new Uint8Array();
}

export function registerImportRoutes(router: Router, services: Services): void {
  const importSlots = new Semaphore(MAX_CONCURRENT_IMPORTS);

  async function handleImport(
    request: FastifyRequest,
    upload: Pick<ImportRequest, 'kind' | 'bytes' | 'options'>,
  ): Promise<ImportReport> {
    const caller = { actor: getCaller(request).user, language: getRequestLanguage(request) };
    await importSlots.acquire();
    return runImport(services, { ...upload, ...caller }).finally(() => importSlots.release());
  }

  // In a plugin scope of its own, this route alone takes a body of any content type as bytes.
  void router.app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, finishParsing) =>
      finishParsing(null, body),
    );
    createRouter(scope, services).addRoute(
      importEndpoints.importFile,
      ({ request }, { params: { kind }, query }) => {
        if (!isImportKind(kind)) throw new DomainError('not_found');
        return handleImport(request, { kind, bytes: getUploadedBytes(request), options: query });
      },
      createUploadOptions(MAX_FILE_BYTES),
    );
    done();
  });
  router.addRoute(
    importEndpoints.importEncodedFile,
    ({ request }, { body: { kind, file, ...options } }) =>
      handleImport(request, { kind, bytes: Buffer.from(file, 'base64'), options }),
    createUploadOptions(MAX_ENCODED_BODY_BYTES),
  );

  // Hermes lacks `Intl.supportedValuesOf`, so the app cannot list the zones itself.
  router.addQuery(importEndpoints.listTimeZones, () =>
    Promise.resolve({
      timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone').filter((name) => name !== 'UTC')],
    }),
  );
  router.addQuery(importEndpoints.countUninvitedReferees, async (context) => ({
    uninvitedCount: (await listUninvitedRefereeIds(context)).length,
  }));
  router.addCommand(importEndpoints.inviteReferees, async (context) => ({
    invitedCount: await inviteUninvitedReferees(context),
  }));
}
