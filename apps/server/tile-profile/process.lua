-- Tells tilemaker what to keep of an extract: the part of the OpenMapTiles
-- schema that src/tiles/style draws. The sea is built by src/tiles/sea.

-- Turns { class = "value value" } into { value = class }.
local function classes(lists)
  local by_value = {}
  for class, values in pairs(lists) do
    for value in values:gmatch("%S+") do by_value[value] = class end
  end
  return by_value
end

local ROADS = classes({
  motorway = "motorway motorway_link",
  trunk = "trunk trunk_link",
  primary = "primary primary_link",
  secondary = "secondary secondary_link",
  tertiary = "tertiary tertiary_link",
  minor = "residential unclassified living_street pedestrian road",
  service = "service busway",
  track = "track",
  path = "path footway cycleway bridleway steps",
})
local RAILS = classes({
  rail = "rail narrow_gauge",
  transit = "light_rail subway tram monorail funicular",
})
local LINE_ZOOMS = {
  motorway = 6, trunk = 6, primary = 8, secondary = 9, rail = 10, tertiary = 11,
  ferry = 11, minor = 12, transit = 12, service = 13, track = 13, path = 13,
  pier = 13,
}
local PLACE_ZOOMS = {
  city = 6, town = 8, village = 11, suburb = 12, island = 12, quarter = 13,
  hamlet = 13, neighbourhood = 14,
}
local STREAM_ZOOMS = { river = 9, canal = 11, stream = 13 }
local WATERS = classes({ lake = "water reservoir riverbank dock" })
local COVERS = classes({
  wood = "wood forest",
  grass = "grass meadow grassland heath scrub park garden recreation_ground "
    .. "village_green golf_course allotments",
  farmland = "farmland orchard vineyard",
  wetland = "wetland",
  sand = "sand beach",
  rock = "bare_rock scree",
  ice = "glacier",
})
local USES = classes({
  residential = "residential",
  commercial = "commercial retail",
  industrial = "industrial railway quarry",
  school = "school college university",
  hospital = "hospital",
  pitch = "pitch stadium playground",
  cemetery = "cemetery grave_yard",
})
local SITES = classes({
  railway = "station halt tram_stop",
  bus = "bus_stop",
  beach = "beach",
  cemetery = "cemetery",
})

-- Of several keys on one place, the first decides what it is.
local POI_KEYS = { "amenity", "tourism", "leisure", "historic", "shop" }

node_keys = {
  "addr:housenumber", "amenity", "highway", "historic", "leisure", "natural",
  "place", "railway", "shop", "tourism",
}

-- tilemaker 2 passes the element and calls are its methods; in 3 they are
-- globals.
local element
local osm = {}
for call in ("Area Attribute AttributeNumeric Find IsClosed Layer "
  .. "LayerAsCentroid MinZoom"):gmatch("%S+") do
  osm[call] = function(...)
    if element then return element[call](element, ...) end
    return _G[call](...)
  end
end

local function has(key)
  local value = osm.Find(key)
  return value ~= "" and value ~= "no"
end

-- The class and value of the first of the keys whose value has a class.
local function classify(by_value, ...)
  for _, key in ipairs({ ... }) do
    local value = osm.Find(key)
    if by_value[value] then return by_value[value], value end
  end
end

local function describe(zoom, attributes)
  osm.MinZoom(zoom)
  for key, value in pairs(attributes) do
    if value ~= "" then osm.Attribute(key, value) end
  end
end

local function add_line(layer, zoom, attributes)
  osm.Layer(layer, false)
  describe(zoom, attributes)
end

-- The zoom from which the area is a few points wide.
local function area_zoom()
  local zoom, area = 14, osm.Area()
  while zoom > 6 and area > 1500 do zoom, area = zoom - 1, area / 4 end
  return zoom
end

local function add_area(layer, attributes)
  osm.Layer(layer, true)
  describe(area_zoom(), attributes)
end

local function poi_kind()
  local class, subclass =
    classify(SITES, "railway", "highway", "natural", "landuse")
  if class then return class, subclass end
  if osm.Find("tourism") == "attraction" then return "tourism", "attraction" end
  for _, key in ipairs(POI_KEYS) do
    if has(key) then return key, osm.Find(key) end
  end
  if has("building") then return "building", "building" end
end

local function add_labels(start_point)
  local function add(layer, zoom, attributes)
    start_point(layer)
    describe(zoom, attributes)
  end
  if has("addr:housenumber") then
    add("housenumber", 14, { housenumber = osm.Find("addr:housenumber") })
  end
  local name, place = osm.Find("name"), osm.Find("place")
  if name == "" and osm.Find("amenity") ~= "hospital" then return end
  local class, subclass = poi_kind()
  if PLACE_ZOOMS[place] then
    add("place", PLACE_ZOOMS[place], { name = name, class = place })
  elseif osm.Find("natural") == "peak" or osm.Find("natural") == "volcano" then
    add("mountain_peak", 12, { name = name })
  elseif osm.Find("natural") == "water" or osm.Find("natural") == "bay" then
    add("water_name", 13, { name = name })
  elseif class then
    local zoom = class == "railway" and 12 or 14
    add("poi", zoom, { name = name, class = class, subclass = subclass })
  end
end

local function add_lines()
  local name = osm.Find("name")
  local is_tunnel = has("tunnel") and osm.Find("tunnel") ~= "building_passage"
  local brunnel = is_tunnel and "tunnel" or has("bridge") and "bridge" or ""
  local class = ROADS[osm.Find("highway")] or RAILS[osm.Find("railway")]
    or osm.Find("route") == "ferry" and "ferry"
    or osm.Find("man_made") == "pier" and "pier"
  if class then
    add_line("transportation", LINE_ZOOMS[class],
      { class = class, subclass = osm.Find("highway"), brunnel = brunnel })
    if name ~= "" and has("highway") then
      local zoom = LINE_ZOOMS[class] < 12 and 13 or 14
      add_line("transportation_name", zoom, { class = class, name = name })
    end
  end
  local stream_zoom = STREAM_ZOOMS[osm.Find("waterway")]
  if stream_zoom then
    add_line("waterway", stream_zoom, { name = name, brunnel = brunnel })
  end
  if osm.Find("admin_level") == "2" and not has("maritime") then
    osm.Layer("boundary", false)
    osm.AttributeNumeric("admin_level", 2)
  end
end

local function add_areas()
  if osm.Find("location") == "underground" then return end
  if has("building") then return osm.Layer("building", true) end
  if classify(WATERS, "natural", "landuse", "waterway") then
    if not has("covered") then add_area("water", {}) end
    return
  end
  if osm.Find("man_made") == "pier" then
    add_area("transportation", { class = "pier" })
  end
  local cover, subclass = classify(COVERS, "leisure", "natural", "landuse")
  if cover then add_area("landcover", { class = cover, subclass = subclass }) end
  local use = classify(USES, "amenity", "leisure", "landuse")
  if use then add_area("landuse", { class = use }) end
end

function node_function(node)
  element = node
  add_labels(function(layer) osm.Layer(layer, false) end)
end

function way_function(way)
  element = way
  local is_area = has("area") or osm.Find("type") == "multipolygon"
  if not is_area then add_lines() end
  if osm.IsClosed() then
    add_areas()
    -- A town's outline would repeat the name of its node.
    if not has("place") then add_labels(osm.LayerAsCentroid) end
  end
end
