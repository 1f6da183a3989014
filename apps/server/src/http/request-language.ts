import { findSupportedLanguage, type Language } from '@centrespot/domain/messages/languages';
import type { FastifyRequest } from 'fastify';

/** Returns the language of a response's messages: the first supported one in `Accept-Language`. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return findSupportedLanguage(request.headers['accept-language']?.split(',') ?? []) ?? 'en';
}
