/** Parses the people of every city, and links the recurring ones to their first appearance. */
import { getCityId } from '../../../src/data/recordIds';
import {
  ACCESSORIES,
  BODY_TYPES,
  FACES,
  HAIR_COLORS,
  HAIR_STYLES,
  OUTFIT_COLORS,
  OUTFITS,
  SKIN_TONES,
  type Character,
  type Look,
} from '../../../src/data/types';
import { getCharacterVoice, type Voice } from '../../voice/voices';
import { checkUnique } from '../checks/checkUnique';
import {
  findChild,
  getChildText,
  indexByKey,
  listChildren,
  lookUpKey,
  parseOption,
  splitList,
} from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import type { CityScript, ContentSource } from '../sources';

type Identity = Pick<Character, 'name' | 'age' | 'job' | 'about' | 'portrait' | 'look'>;

export interface Person {
  node: OutlineNode;
  voice: Voice;
  character: Omit<Character, 'dialogueIds' | 'conversationIds'>;
}

/** The speaker key of the player. */
export const PLAYER_KEY = 'me';

function parseLook(node: OutlineNode): Look {
  const parts = splitList(node.fields[0]);
  const parseNext = <T extends string>(label: string, options: readonly T[]): T =>
    parseOption(node, label, parts.shift() ?? '', options);
  return {
    body: parseNext('body', BODY_TYPES),
    skin: parseNext('skin tone', SKIN_TONES),
    face: parseNext('face', FACES),
    hair: parseNext('hair style', HAIR_STYLES),
    hairColor: parseNext('hair colour', HAIR_COLORS),
    outfit: parseNext('outfit', OUTFITS),
    outfitColor: parseNext('outfit colour', OUTFIT_COLORS),
    accessories: parts.map(part => parseOption(node, 'accessory', part, ACCESSORIES)).sort(),
  };
}

function parseIdentity(node: OutlineNode): Identity {
  const [name, age, job] = node.fields;
  if (!/^\d+$/.test(age)) {
    reportError(node, `The age "${age}" is not a whole number.`);
  }
  const look = parseLook(findChild(node, 'look') ?? node);
  const portrait = Object.values(look).flat().join(' ');
  return { name, age: Number(age), job, about: getChildText(node, 'about'), portrait, look };
}

function findDistrictId({ districts }: CityScript, node: OutlineNode): string | null {
  return [...districts].find(([, root]) => root.children.includes(node))?.[0] ?? null;
}

/** Returns the people of each city by key, in route order. */
export function parsePeople({ cities, cast }: ContentSource): Map<string, Person>[] {
  const castNodes = indexByKey(cast.children);
  const identities = new Map(cast.children.map(node => [node, parseIdentity(node)]));
  const firstIds = new Map<OutlineNode, string>();

  function parsePerson(node: OutlineNode, id: string, script: CityScript): Person | undefined {
    const castKey = node.fields[0] ?? node.args[0];
    const definition =
      node.keyword === 'cast' ? lookUpKey(node, 'cast member', castKey, castNodes) : node;
    if (!definition) {
      return undefined;
    }
    const identity = identities.get(definition) ?? parseIdentity(definition);
    const sameAsId = firstIds.get(definition) ?? null;
    identities.set(definition, identity);
    firstIds.set(definition, sameAsId ?? id);
    return {
      node,
      voice: getCharacterVoice(identity.look.body, definition === node ? id : castKey),
      character: {
        id,
        cityId: getCityId(id),
        districtId: findDistrictId(script, node),
        ...identity,
        about: getChildText(node, 'about') || identity.about,
        sameAsId,
      },
    };
  }

  const peopleByCity = cities.map(({ id: cityId, script }) => {
    const people = new Map<string, Person>();
    if (!script) {
      return people;
    }
    const roots = [...script.districts.values(), script.root];
    const nodes = indexByKey(roots.flatMap(root => listChildren(root, 'person', 'cast')));
    for (const [key, node] of nodes) {
      const person = parsePerson(node, `${cityId}.${key}`, script);
      if (person) {
        people.set(key, person);
      }
    }
    return people;
  });

  const definitions = [...identities].map(([node, identity]) => ({ node, ...identity }));
  checkUnique(definitions, ({ name }) => `The name "${name}"`);
  checkUnique(definitions, ({ portrait }) => `The look "${portrait}"`);
  return peopleByCity;
}
