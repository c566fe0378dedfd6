import { registerApp } from '@/registerApp'
import { createDeviceServices } from '@infrastructure/di/createDeviceServices'

registerApp(createDeviceServices())
