id: 131
scientific_name: Cardamine resedifolia
author: L.
synonyms: []
common_names:
  de: Reseden-Schaumkraut
  de_ch: Resedablättriges Schaumkraut
  en: Mignonette-leaved Bitter-cress
levels: [L3]
height_cm: [3, 15]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Erste Blätter ungeteilt, Stängelblätter fiederteilig und geöhrt
    en: First leaves undivided, stem leaves lobed and eared
  - organ: fruit
    de: Schmale, aufrechte Schoten, dicht beisammen
    en: Narrow, erect pods, close together
morphology:
  de: >-
    Kahle Zwergstaude, deren Blattform sich von unten nach oben ändert: Die ersten Grundblätter
    sind ungeteilt und lang gestielt, die folgenden dreiteilig, die Stängelblätter fiederteilig
    mit stumpfen, ganzrandigen Zipfeln und schmalen Öhrchen. Die kleinen weißen Blüten stehen
    in kurzer Traube, die aufrechten Schoten werden bis zwei Zentimeter lang.
  en: >-
    A hairless dwarf perennial whose leaf shape changes from bottom to top: the first basal leaves
    are undivided and long-stalked, the next three-lobed, and the stem leaves pinnately cut into
    blunt, entire lobes with narrow auricles. Small white flowers form a short raceme; the erect
    pods grow to two centimetres.
facts:
  de: >-
    Das Laub erinnert an eine verkleinerte Resede. Die kalkmeidende Art gehört auf Gletschervorfeldern
    zu den Erstbesiedlern und nistet sonst in Spalten und Grus von Granit und Gneis.
  en: >-
    The foliage suggests a miniature mignonette. This lime-avoiding species is among the first
    colonists of glacier forelands and otherwise lodges in the cracks and grit of granite and
    gneiss.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [scree, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
