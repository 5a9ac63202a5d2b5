import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import { readText } from './projectFiles';

export const PBXPROJ_PATH = 'ios/Doorlight.xcodeproj/project.pbxproj';

const { objects, rootObject } = parse(readText(PBXPROJ_PATH));
export const xcodeObjects = objects;
const project = xcodeObjects[rootObject];

function getObjects(ids: string[]) {
  return ids.map(id => xcodeObjects[id]);
}

/** Resolves a file reference or a group through its parent groups. */
function getObjectPath(id: string): string {
  const parentId = Object.keys(xcodeObjects).find(key => xcodeObjects[key].children?.includes(id));
  return path.join(parentId ? getObjectPath(parentId) : 'ios', xcodeObjects[id].path ?? '');
}

function getOwnBuildSettings(owner, configurationName: string) {
  const configurations = getObjects(xcodeObjects[owner.buildConfigurationList].buildConfigurations);
  return configurations.find(({ name }) => name === configurationName).buildSettings;
}

export function listTargets() {
  return getObjects(project.targets);
}

export function getTarget(targetName: string) {
  const target = listTargets().find(({ name }) => name === targetName);
  if (!target) throw new Error(`${PBXPROJ_PATH} has no target named ${targetName}`);
  return target;
}

/** The target's build settings over the project's. Variables are not expanded. */
export function getBuildSettings(target, configurationName = 'Release') {
  return {
    ...getOwnBuildSettings(project, configurationName),
    ...getOwnBuildSettings(target, configurationName),
  };
}

export function listBuildPhases(target, phaseType: string) {
  return getObjects(target.buildPhases).filter(({ isa }) => isa === `PBX${phaseType}BuildPhase`);
}

/** Lists the phase's files, with one path for each language of a localized file. */
export function listPhaseFiles(target, phaseType: 'Sources' | 'Resources') {
  return listBuildPhases(target, phaseType)
    .flatMap(phase => getObjects(phase.files))
    .flatMap(({ fileRef }) => xcodeObjects[fileRef].children ?? [fileRef])
    .map(getObjectPath)
    .sort();
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

export function readInfoPlist(target) {
  return readPlist(`ios/${getBuildSettings(target).INFOPLIST_FILE}`);
}

export function readEntitlements(target) {
  return readPlist(`ios/${getBuildSettings(target).CODE_SIGN_ENTITLEMENTS}`);
}

/** A .strings file is the body of a dictionary in the same format as project.pbxproj. */
export function readStringsFile(filePath: string) {
  return parse(`{${readText(filePath)}}`);
}
