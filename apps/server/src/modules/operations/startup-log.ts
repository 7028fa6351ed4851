import type { Context } from '../../context';

export function logStartup({ config, logger, pushSender, sfuClient, paymentGateway }: Context): void {
  const optionalServices = [
    { adapter: pushSender, feature: 'push notifications', settings: 'APNS_*, FCM_*' },
    { adapter: sfuClient, feature: 'calls and live streams', settings: 'JANUS_*' },
    { adapter: paymentGateway, feature: 'coin purchases', settings: 'PAYMENT_*' },
  ];
  for (const { adapter, feature, settings } of optionalServices) {
    if (!adapter) logger.warn({ feature, settings }, 'optional service is not configured');
  }
  logger.info(
    {
      roles: config.PROCESS_ROLES,
      storage: config.S3_BUCKET ? 's3' : 'disk',
      realtime: config.REDIS_URL ? 'redis' : 'postgres',
    },
    'server started',
  );
}
