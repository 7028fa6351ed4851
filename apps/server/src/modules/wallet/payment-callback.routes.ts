import { ApiError } from '@short-video/contract/errors';
import { type PaymentCallback, walletRoutes } from '@short-video/contract/wallet';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { applyPaymentCallback } from './purchases.service';

const { method, path, body: bodySchema } = walletRoutes.receivePaymentCallback;

/** The signature covers the exact bytes of the body, so this route has a scope without the JSON parser. */
export function registerPaymentCallbackRoute(app: FastifyInstance, context: Context): void {
  app.register((scope, _options, finishRegistration) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, rawBody, done) => done(null, rawBody));
    scope.route({
      method,
      url: path,
      schema: { body: bodySchema, response: { 204: z.undefined() }, security: [] },
      preValidation: (request, _reply, done) => {
        if (!context.paymentGateway) throw new ApiError('service_unavailable', 'PAYMENT_CHECKOUT_URL is not set');
        const rawBody = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
        request.body = context.paymentGateway.verifyCallback(rawBody, request.headers);
        done();
      },
      handler: async (request, reply) => {
        await applyPaymentCallback(context, request.body as PaymentCallback);
        return reply.code(204).send();
      },
    });
    finishRegistration();
  });
}
