id: 440
scientific_name: Luzula campestris
author: (L.) DC.
synonyms: []
common_names:
  de: Gewöhnliche Hainsimse
  de_ch: Feld-Hainsimse
  en: Field Wood-rush
levels: [L2, L3, BRONZE, SILVER]
height_cm: [5, 25]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Wenige kugelige, braune Köpfchen, die seitlichen zuletzt herabgebogen
    en: Few round brown heads, the side ones finally drooping
  - organ: leaf
    de: Schmale Blätter lang weiß bewimpert
    en: Narrow leaves fringed with long white hairs
morphology:
  de: >-
    Niedrige, lockerrasige Pflanze mit kurzen Ausläufern und flachen, 2–4 mm breiten Blättern,
    die in einer stumpfen Schwiele enden. Ein sitzendes und zwei bis fünf gestielte Köpfchen bilden
    den Blütenstand. Die kastanienbraunen Perigonblätter sind hell gerandet, die gelben Staubbeutel
    mehrmals länger als ihre Fäden.
  en: >-
    A low, loosely tufted plant with short runners and flat leaves 2–4 mm wide that end in a blunt
    swelling. One stalkless and two to five stalked heads make up the inflorescence. The chestnut
    tepals have pale margins, and the yellow anthers are several times longer than their filaments.
facts:
  de: >-
    Der Magerkeits- und Säurezeiger erscheint um Ostern als brauner Fleck in ungedüngten Rasen.
    Im Volksmund heißt er Hasenbrot. Die Samen tragen ein großes Anhängsel für Ameisen.
  en: >-
    This indicator of poor, acid soil appears around Easter as brown patches in unfertilised lawns,
    hence the country name Good Friday Grass. The seeds carry a large appendage for ants.
traits:
  plant_group: [rush]
  growth_form: [tuft, upright]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown]
  rush_inflorescence: [heads]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [meadow, dry_grassland, heath]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
