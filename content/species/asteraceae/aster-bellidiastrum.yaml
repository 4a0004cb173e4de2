id: 79
scientific_name: Aster bellidiastrum
author: (L.) Scop.
synonyms: [Bellidiastrum michelii]
common_names:
  de: Alpenmaßlieb
  de_ch: Alpenmasslieb
  en: False Daisy Aster
levels: [L3]
height_cm: [10, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Früchte mit Haarkranz
    en: Fruits with a pappus of hairs
  - organ: flower
    de: Ein weißstrahliger Kopf auf blattlosem Schaft, Hüllblätter spitz
    en: One white-rayed head on a leafless stalk, bracts pointed
morphology:
  de: >-
    Alle Blätter stehen grundständig; sie sind gestielt, verkehrt eiförmig bis elliptisch und
    in der vorderen Hälfte grob und stumpf gezähnt. Der flaumige Schaft endet in einem 2–4 cm
    breiten Kopf mit schmalen weißen, manchmal rötlichen Zungen. Die Hüllblätter sind spitz, der
    Köpfchenboden ist nur flach gewölbt, die Früchte tragen einen Pappus.
  en: >-
    All leaves are basal, stalked, obovate to elliptic and coarsely, bluntly toothed in the upper
    half. The downy scape ends in a head 2–4 cm wide with narrow white, sometimes reddish rays.
    The bracts are pointed, the receptacle is only slightly domed, and the fruits carry a pappus.
facts:
  de: >-
    Es sieht aus wie ein zu groß geratenes Gänseblümchen, was auch der Name bellidiastrum ausdrückt.
    Man findet es an sickerfeuchten Kalkhängen und in Quellmooren. Ein zerzupfter Kopf zeigt die
    entscheidenden Pappushaare schon zur Blütezeit.
  en: >-
    It looks like an overgrown Daisy, which is what bellidiastrum expresses. Look for it on seeping
    limestone slopes and in spring fens. A head pulled apart shows the decisive pappus hairs even
    at flowering time.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed, crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, rock, wetland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [half_shade, sun]
