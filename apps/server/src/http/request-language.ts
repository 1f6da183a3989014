import { findSupportedLanguage, type Language } from '@centrespot/domain/messages/languages';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyInstance {
    defaultLanguage: Language;
  }
}

/** Returns the caller's chosen language, else that of `Accept-Language`, else the association's. */
export function getRequestLanguage({ caller, headers, server }: FastifyRequest): Language {
  const acceptedTags = headers['accept-language']?.split(',') ?? [];
  return caller?.user.language ?? findSupportedLanguage(acceptedTags) ?? server.defaultLanguage;
}
