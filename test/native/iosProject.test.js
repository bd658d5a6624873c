import { readFileSync } from 'node:fs'

import { parse as parsePlist } from 'plist'
import xcode from 'xcode'

import { fontFamilies } from '#src/styles/typography.js'

import { getProjectPath, listFontFileNames, readProjectFile } from './support/projectFiles.js'

const PNG_COLOR_TYPE_RGB = 2

const info = parsePlist(readProjectFile('ios/RiffAtlas/Info.plist'))
const privacyManifest = parsePlist(readProjectFile('ios/RiffAtlas/PrivacyInfo.xcprivacy'))
const podfile = readProjectFile('ios/Podfile')
const appDelegate = readProjectFile('ios/RiffAtlas/AppDelegate.swift')
const project = xcode.project(getProjectPath('ios/RiffAtlas.xcodeproj/project.pbxproj')).parseSync()

function listBuildSettingValues (name) {
  const values = Object.values(project.pbxXCBuildConfigurationSection()).map(({ buildSettings }) => buildSettings?.[name])
  return [...new Set(values.filter(Boolean).map((value) => String(value).replaceAll('"', '')))]
}

test('the app has its own name and identifier', () => {
  expect([info.CFBundleDisplayName, ...listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')]).toEqual(['Riff Atlas', 'app.riffatlas'])
})

test('the version is that of package.json', () => {
  expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([JSON.parse(readProjectFile('package.json')).version])
})

test.each(['en', 'ja'])('every purpose string has a version in %s', (language) => {
  const purposeKeys = ['NSMicrophoneUsageDescription', 'NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']
  const localizedKeys = [...readProjectFile(`ios/RiffAtlas/${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = ".+";$/gm)].map(([, key]) => key)

  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription')).sort()).toEqual(purposeKeys)
  expect(localizedKeys.sort()).toEqual(purposeKeys)
})

test('audio continues in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['audio'])
})

test('riffatlas:// links reach React Native', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['riffatlas'])
  expect(appDelegate).toContain('RCTLinkingManager.application(UIApplication.shared, open: context.url, options: [:])')
})

test('the scene manifest names a delegate that the app defines, as the iOS 27 SDK requires', () => {
  const [{ UISceneDelegateClassName }] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication

  expect(UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate')
  expect(appDelegate).toContain('class SceneDelegate: UIResponder, UIWindowSceneDelegate')
})

test('every pod target has the app’s deployment target', () => {
  const [, podVersion] = /\['IPHONEOS_DEPLOYMENT_TARGET'\] = '(.+)'/.exec(podfile)

  expect(listBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([podVersion])
})

test('the app delegate starts the component that index.js registers', () => {
  const [, componentName] = /registerComponent\('(\w+)'/.exec(readProjectFile('index.js'))

  expect(appDelegate).toContain(`withModuleName: "${componentName}"`)
})

test('every font family of the theme is registered', () => {
  expect([...info.UIAppFonts].sort()).toEqual(Object.values(fontFamilies).map((family) => `${family}.otf`).sort())
})

test('the fonts, images, purpose strings and privacy manifest are copied into the app', () => {
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
  const names = files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef_comment)

  expect(names.sort()).toEqual([...listFontFileNames(), 'Images.xcassets', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'].sort())
})

test('the icon is 1024 pixels square, without the alpha channel that the App Store refuses', () => {
  const png = readFileSync(getProjectPath('ios/RiffAtlas/Images.xcassets/AppIcon.appiconset/AppIcon.png'))

  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, PNG_COLOR_TYPE_RGB])
})

test('the Podfile builds the microphone permission handler', () => {
  expect(podfile).toMatch(/^setup_permissions\(\['Microphone'\]\)$/m)
})

test('the Podfile disables the FFmpeg of the audio library', () => {
  expect(podfile).toMatch(/^ENV\['DISABLE_AUDIOAPI_FFMPEG'\] = '1'$/m)
})

test('the deployment target is the 15.5 that the zip library needs', () => {
  expect(podfile).toMatch(/^platform :ios, '15\.5'$/m)
  expect(listBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['15.5'])
})

test('the privacy manifest gives a reason for reading the free space', () => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1']
  })
})

test('the privacy manifest lists the data that sharing and purchases send to the server', () => {
  const types = privacyManifest.NSPrivacyCollectedDataTypes.map((entry) => entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''))

  expect(types).toEqual(['EmailAddress', 'Name', 'UserID', 'AudioData', 'OtherUserContent', 'PurchaseHistory'])
})

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest.NSPrivacyTracking).toBe(false)
})
