export interface Vocabulary {
  adjectives: string[]
  nouns: string[]
  given: string[]
  family: string[]
  /** Empty for scripts without spaces. */
  space: string
}

function vocabulary(
  adjectives: string,
  nouns: string,
  given: string,
  family: string,
  space = ' ',
): Vocabulary {
  const words = (text: string) => text.trim().split(/\s+/)
  return {
    adjectives: words(adjectives),
    nouns: words(nouns),
    given: words(given),
    family: words(family),
    space,
  }
}

export const LATIN = vocabulary(
  `Amber Ancient Ashen Bitter Borrowed Bright Broken Buried Burning Careful Copper Crooked Distant Drowned
   Early Élan Empty Endless Faithful Fallen Forgotten Frozen Gentle Gilded Glass Hidden Hollow Hungry Idle Iron
   Jade Keen Last Little Lonely Midnight Narrow Northern Open Painted Paper Patient Quiet Restless Salt Scarlet
   Second Silent Silver Sleeping Stolen Tidal Unwritten Velvet Wandering Winter Yellow Zinc`,
  `Almanac Anchor Archive Atlas Bell Bridge Café Canal Captain Causeway Cellar Clock Compass Crown Daughter
   Delta Door Engine Ferry Field Forest Fox Garden Gate Harbour Harvest Heron Hotel Hour Island Journey Kingdom
   Kite Ladder Letter Library Map Meadow Mirror Moth Mountain Night Orchard Passage Promise Quarry River Road
   Season Signal Sparrow Station Storm Summer Thief Tower Valley Voyage Weather Well Window Witness`,
  `Ada Aiko Amara Anders Åsa Beatriz Bram Calla Cormac Dagny Dario Edith Élodie Emeka Farah Felix Greta Hamid
   Hester Ilse Imogen Ivo Jonas Juno Kaveh Leila Linus Łucja Mateo Mirela Nadia Noël Odile Ömer Petra Priya
   Quentin Rafi Rosalind Selma Søren Tamsin Teodor Una Viggo Wanda Xavier Yara Yusuf Zofia`,
  `Abernay Aldercott Ashgrove Bellwether Blackthorn Brandvold Calloway Castellane Dunmarrow Eastlake Étienne
   Fairweather Fenwright Galloway Greyling Halloran Hartigan Ibarrez Ingleby Jessop Kestrel Kovalen Larkspur
   Lindqvist Marchbank Merriden Nakamori Núñez Okonwe O'Rourke Pemberly Quarrie Ravensby Rookwood Sandoval
   Søndergaard Tennant Thistlewood Underhay Valcourt Vesper Wexley Winterbourne Yarrow Zelenka`,
)

export const OTHER_SCRIPTS = [
  vocabulary(
    'Тихий Северный Последний Забытый Медный Зимний Дальний Белый',
    'берег маяк город сад поезд мост остров ветер',
    'Анна Борис Вера Глеб Дарья Ефим Зоя Лев',
    'Белых Черных Седых Долгих Тонких Мороз Коваль Шевчук',
  ),
  vocabulary(
    '静かな 最後の 遠い 冬の 白い 夜の 小さな 忘れられた',
    '灯台 図書館 列車 庭 手紙 港 時計 島',
    '青木 森川 石田 川瀬 高野 水谷 小松 原口',
    '葵 蓮 美咲 悠人 千尋 直樹 陽菜 湊',
    '',
  ),
  vocabulary(
    'Ήσυχο Παλιό Μακρινό Λευκό Κρυφό Μικρό',
    'λιμάνι νησί ποτάμι σπίτι ταξίδι γράμμα',
    'Ελένη Δάφνη Ζωή Ιόλη Μυρτώ Φοίβη',
    'Βλάχου Δούκα Ζερβού Καλού Λέκκα Ρήγα',
  ),
  vocabulary(
    'ليل سر طريق باب ظل صوت',
    'المدينة البحر الصحراء النهر القمر الريح',
    'ليلى سمير هدى كريم نور رامي',
    'الحداد النجار الخياط الصباغ الوراق العطار',
  ),
]

export const GENRES = [
  'Fiction',
  'Mystery',
  'Science Fiction',
  'Fantasy',
  'History',
  'Biography',
  'Nature',
  'Travel',
  'Romance',
  'Science',
]
