const ReconnectBanner = (): null => null;

export default ReconnectBanner;
