export interface TcpServer {}
