id: 204
scientific_name: Consolida regalis
author: Gray
synonyms: [Delphinium consolida]
common_names:
  de: Feld-Rittersporn
  de_ch: Acker-Rittersporn
  en: Forking Larkspur
levels: [L3]
height_cm: [20, 50]
flowering_months: [5, 8]
red_list:
  ch: VU
  de: '3'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Enthält giftige Alkaloide, am meisten in den Samen.
  en: Contains poisonous alkaloids, chiefly in the seeds.
key_features:
  - organ: flower
    de: Blüten dunkelblau mit einem langen, geraden Sporn
    en: Flowers dark blue with one long, straight spur
  - organ: leaf
    de: Blätter in fadenförmige Zipfel zerteilt
    en: Leaves dissected into thread-like lobes
  - organ: fruit
    de: Ein einziger kahler Balg
    en: A single hairless follicle
morphology:
  de: >-
    Einjährige, sparrig verzweigte Pflanze mit mehrfach in schmal linealische Zipfel geteilten
    Blättern. Die lockeren Trauben tragen nur wenige lang gestielte, dunkel blauviolette Blüten.
    Von den fünf Perigonblättern ist das oberste in einen etwa zwei Zentimeter langen Sporn ausgezogen.
    Jede Blüte bildet nur einen kahlen Balg.
  en: >-
    An annual with widely spreading branches and leaves repeatedly cut into narrowly linear lobes.
    The lax racemes carry only a few long-stalked, dark violet-blue flowers. The uppermost of
    the five tepals is drawn out into a spur about two centimetres long. Each flower forms just
    one hairless follicle.
facts:
  de: >-
    Der alte Begleiter des Wintergetreides auf Kalkböden ist durch Herbizide und dichte Saat selten
    geworden. Ackerrandstreifen und Buntbrachen helfen ihm. Die Knospe gleicht einem kleinen Delfin.
  en: >-
    This old companion of winter cereals on limy soil has become rare through herbicides and dense
    sowing. Unsprayed field margins and fallows help it. The bud looks like a tiny dolphin.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [irregular]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme, panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [long]
  calyx: [absent]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [thread, linear]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [arable]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
